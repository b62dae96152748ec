import { useCallback, useEffect, useState } from "react";

import { useServices } from "../../../hooks/useServices";

type Price =
  | { status: "loading" | "unavailable" }
  | { status: "loaded"; localizedPrice: string };

export function usePrice(): { price: Price; reloadPrice(): void } {
  const { billing } = useServices();
  const [price, setPrice] = useState<Price>({ status: "loading" });

  const reloadPrice = useCallback(() => {
    billing.getProduct().then(
      ({ localizedPrice }) => setPrice({ status: "loaded", localizedPrice }),
      () => setPrice({ status: "unavailable" }),
    );
  }, [billing]);

  useEffect(reloadPrice, [reloadPrice]);
  return { price, reloadPrice };
}
