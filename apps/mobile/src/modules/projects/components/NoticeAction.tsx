import { Button } from "@luxkontor/ui";

/** A link inside a Notice. Its touch target overlaps the notice's padding. */
export function NoticeAction(props: { label: string; onPress: () => void }) {
  return <Button variant="link" style={{ alignSelf: "flex-start", marginTop: -10, marginBottom: -12 }} {...props} />;
}
