import { atom } from "jotai";

import { servicesAtom } from "../../atoms/servicesAtom";
import { snapshotAtom } from "../../atoms/snapshotAtom";
import { createSerialQueue } from "../../core/async/createSerialQueue";

const snapshotQueueAtom = atom(() => createSerialQueue());

/** A string, so that an equal snapshot does not count as a change. */
export const snapshotJsonAtom = atom((get) =>
  JSON.stringify(get(snapshotAtom)),
);

export const hasSnapshotWriteFailedAtom = atom(false);

/** Writes the latest snapshot. Writes are serial, so an older one never lands last. */
export const writeSnapshotAtom = atom(null, (get, set) =>
  get(snapshotQueueAtom)(async () => {
    try {
      await get(servicesAtom).widgetBridge.writeSnapshot(get(snapshotJsonAtom));
      set(hasSnapshotWriteFailedAtom, false);
    } catch (error) {
      set(hasSnapshotWriteFailedAtom, true);
      throw error;
    }
  }),
);
