import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { snapshotAtom } from "../../../atoms/snapshotAtom";
import { ActionBar } from "../../../components/ActionBar";
import { Button } from "../../../components/Button";
import { findDesign } from "../../../models/Design";
import type { RootScreenProps } from "../../../navigation/routes";
import { PickerList } from "../components/PickerList";
import { UnknownDesign } from "../components/UnknownDesign";
import { getRecordKind, getRecords } from "../services/designDraft";
import { RECORD_ICONS, RECORD_ROUTES } from "../services/recordKinds";

/** Picks the goal or the bin schedule that a design shows. */
export function RecordPickerScreen({
  route,
  navigation,
}: RootScreenProps<"RecordPicker">) {
  const { t } = useTranslation("gallery");
  const snapshot = useAtomValue(snapshotAtom);
  const { designId, recordId } = route.params;
  const design = findDesign(designId);
  const kind = design && getRecordKind(design);
  if (!design || !kind) {
    return <UnknownDesign />;
  }

  return (
    <PickerList
      title={t(`records.${kind}.pickerTitle`)}
      searchLabel={t(`records.${kind}.search`)}
      items={getRecords(design, snapshot)}
      selectedId={recordId}
      getRowDetails={() => ({ icon: RECORD_ICONS[kind] })}
      onSelect={({ id }) =>
        navigation.popTo(
          "DesignDetail",
          { designId, recordId: id },
          { merge: true },
        )
      }
    >
      <ActionBar>
        <Button
          label={t(`records.${kind}.create`)}
          icon="plus"
          onPress={() => navigation.replace(RECORD_ROUTES[kind])}
          style={styles.action}
        />
      </ActionBar>
    </PickerList>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
