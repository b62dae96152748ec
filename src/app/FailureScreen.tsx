import { useTranslation } from "react-i18next";

import { EmptyState } from "../components/EmptyState";
import { MantelClockDrawing } from "../components/MantelClockDrawing";
import { Screen } from "../components/Screen";
import { ScrollContent } from "../components/ScrollContent";

interface FailureScreenProps {
  title: string;
  message: string;
  onRetry(): void;
}

export function FailureScreen({ title, message, onRetry }: FailureScreenProps) {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScrollContent>
        <EmptyState
          drawing={<MantelClockDrawing />}
          title={title}
          message={message}
          actionLabel={t("retry")}
          onAction={onRetry}
        />
      </ScrollContent>
    </Screen>
  );
}
