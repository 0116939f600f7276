import { useState } from "react";

import { useOpenTab } from "../../../navigation/useAppNavigation";
import { useDataMutation } from "../../../runtime/useDataMutation";
import { useLocalQuery } from "../../../runtime/useLocalQuery";
import { QuickOrderInput } from "../components/QuickOrderInput";
import { QuickOrderResult } from "../components/QuickOrderResult";
import { getRemainingText, type QuickOrderReview, readQuickOrderText, saveQuickOrderText } from "../data/quickOrder";
import { useAddToCart } from "../hooks/useAddToCart";

export function QuickOrderScreen() {
  const openTab = useOpenTab();
  const savedText = useLocalQuery({
    key: ["quickOrderText"],
    topics: ["quickOrder"],
    readData: readQuickOrderText,
  }).data;
  const saveText = useDataMutation(saveQuickOrderText);
  const addToCart = useAddToCart();
  const [typedText, setTypedText] = useState<string>();
  const [review, setReview] = useState<QuickOrderReview | null>(null);

  function changeText(text: string): void {
    setTypedText(text);
    saveText.mutate(text);
  }

  function addMatches(confirmedReview: QuickOrderReview): void {
    addToCart.mutate(confirmedReview.lines, {
      onSuccess({ added }) {
        const remainingText = getRemainingText(confirmedReview, added);
        changeText(remainingText);
        setReview(null);
        if (remainingText === "") openTab("Cart");
      },
    });
  }

  if (!review)
    return <QuickOrderInput text={typedText ?? savedText ?? ""} onChangeText={changeText} onReviewed={setReview} />;
  return (
    <QuickOrderResult
      review={review}
      isAdding={addToCart.isPending}
      onAdd={() => addMatches(review)}
      onEdit={() => setReview(null)}
    />
  );
}
