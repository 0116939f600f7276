import { useState } from "react";

import { useDataMutation } from "../../../runtime/useDataMutation";
import { useLocalQuery } from "../../../runtime/useLocalQuery";
import { QuickOrderInput } from "../components/QuickOrderInput";
import { QuickOrderResult } from "../components/QuickOrderResult";
import { addToCart } from "../data/cartEdits";
import { getRemainingText, type QuickOrderReview, readQuickOrderText, saveQuickOrderText } from "../data/quickOrder";
import { useAdditionReport } from "../hooks/useAdditionReport";
import { useCartAddition } from "../hooks/useCartAddition";

export function QuickOrderScreen() {
  const savedText = useLocalQuery({
    key: ["quickOrderText"],
    topics: ["quickOrder"],
    readData: readQuickOrderText,
  }).data;
  const saveText = useDataMutation(saveQuickOrderText);
  const { showAdditionToast, showAdditionInCart } = useAdditionReport();
  const [typedText, setTypedText] = useState<string>();
  const [review, setReview] = useState<QuickOrderReview | null>(null);

  function changeText(text: string): void {
    setTypedText(text);
    saveText.mutate(text);
  }

  const addition = useCartAddition(
    (context, { lines }: QuickOrderReview) => addToCart(context, lines),
    (result, confirmedReview) => {
      const remainingText = getRemainingText(confirmedReview, result.added);
      changeText(remainingText);
      setReview(null);
      if (remainingText === "") showAdditionInCart(result);
      else showAdditionToast(result);
    },
  );

  if (!review) {
    return <QuickOrderInput text={typedText ?? savedText ?? ""} onChangeText={changeText} onReviewed={setReview} />;
  }
  return (
    <QuickOrderResult
      review={review}
      isAdding={addition.isPending}
      onAdd={() => addition.mutate(review)}
      onEdit={() => setReview(null)}
    />
  );
}
