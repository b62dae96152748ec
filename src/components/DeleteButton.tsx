import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useAsyncAction } from "../hooks/useAsyncAction";
import { Button } from "./Button";
import { ConfirmDialog } from "./ConfirmDialog";

interface DeleteButtonProps {
  label: string;
  /** Tells the user what the deletion affects. */
  message: string;
  onDelete(): Promise<void>;
}

/** Asks before it calls `onDelete`. */
export function DeleteButton({ label, message, onDelete }: DeleteButtonProps) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useAsyncAction(onDelete);

  function confirmDeletion() {
    setIsConfirming(false);
    deletion.run();
  }

  return (
    <>
      <Button
        label={label}
        variant="destructive"
        icon="trash-can-outline"
        isPending={deletion.isPending}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={`${label}?`}
        message={message}
        confirmLabel={t("delete")}
        onConfirm={confirmDeletion}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
