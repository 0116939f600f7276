import { useTranslation } from "@luxkontor/i18n";
import { Chip, TextField, YStack } from "@luxkontor/ui";
import { ScrollView } from "react-native";

import { listRooms } from "../lib/projectItems";
import { MAX_TEXT_LENGTHS, type ProjectItem } from "../lib/project";
import { getNameKey } from "../lib/projectTexts";

const MAX_SUGGESTION_COUNT = 30;

interface RoomFieldProps {
  /** The project's items, whose rooms are suggested. */
  items: ProjectItem[];
  value: string;
  onChange: (room: string) => void;
}

export function RoomField({ items, value, onChange }: RoomFieldProps) {
  const { t } = useTranslation();
  const rooms = listRooms(items);
  const selectedRoom = rooms.find((room) => getNameKey(room) === getNameKey(value));
  const suggestions = selectedRoom ? rooms : rooms.filter((room) => getNameKey(room).includes(getNameKey(value)));
  return (
    <YStack gap={4}>
      <TextField
        label={t("projects.optionalRoom")}
        placeholder={t("projects.roomPlaceholder")}
        value={value}
        onChangeText={onChange}
        maxLength={MAX_TEXT_LENGTHS.room}
        returnKeyType="done"
      />
      {suggestions.length > 0 && (
        <ScrollView
          horizontal
          role="radiogroup"
          aria-label={t("projects.field_room")}
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ gap: 8 }}
        >
          {suggestions.slice(-MAX_SUGGESTION_COUNT).map((room) => (
            <Chip
              key={room}
              label={room}
              isSelected={room === selectedRoom}
              onPress={() => onChange(room === selectedRoom ? "" : room)}
            />
          ))}
        </ScrollView>
      )}
    </YStack>
  );
}
