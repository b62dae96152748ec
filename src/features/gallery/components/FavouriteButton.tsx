import { useAtomValue, useSetAtom } from "jotai";
import { useTranslation } from "react-i18next";

import {
  favouriteDesignIdsAtom,
  toggleFavouriteAtom,
} from "../../../atoms/preferenceAtoms";
import { IconButton } from "../../../components/IconButton";
import { useAsyncAction } from "../../../hooks/useAsyncAction";

export function FavouriteButton({ designId }: { designId: string }) {
  const { t } = useTranslation("gallery");
  const isFavourite = useAtomValue(favouriteDesignIdsAtom).includes(designId);
  const { run: toggleFavourite } = useAsyncAction(
    useSetAtom(toggleFavouriteAtom),
  );
  return (
    <IconButton
      label={t(isFavourite ? "removeFavourite" : "addFavourite")}
      icon={isFavourite ? "heart" : "heart-outline"}
      tone={isFavourite ? "accent" : "primary"}
      onPress={() => toggleFavourite(designId)}
    />
  );
}
