import type { InspectionRecord, QueueEntry, Records } from './records';

/** Idempotent, because a termination can leave an entry queued after it was applied to the stored record. */
export function applyEntry(inspection: InspectionRecord | undefined, entry: QueueEntry): InspectionRecord | undefined {
  if (entry.type === 'startInspection' && !inspection) {
    return {
      id: entry.inspectionId,
      listing: entry.listing,
      status: 'in_progress',
      startedAt: entry.createdAt,
      lastUsedAt: entry.createdAt,
      photoIdsByShotId: {},
      problemReports: [],
    };
  }
  if (!inspection) return undefined;

  switch (entry.type) {
    case 'uploadCheckPhoto': {
      const photoIdsByShotId = { ...inspection.photoIdsByShotId, [entry.shot.id]: entry.id };
      return { ...inspection, photoIdsByShotId, lastUsedAt: entry.createdAt };
    }
    case 'createProblemReport': {
      const otherReports = inspection.problemReports.filter(({ id }) => id !== entry.id);
      const report = { id: entry.id, roomId: entry.room.id, kind: entry.kind, note: entry.note };
      return { ...inspection, problemReports: [...otherReports, report] };
    }
    case 'submitInspection':
      return { ...inspection, status: 'submitted' };
    case 'discardInspection':
      return { ...inspection, status: 'discarded' };
    default:
      return inspection;
  }
}

/** Returns each inspection as it will be once the server has acknowledged every queued operation. */
export function getLocalInspections({
  inspections,
  entries,
}: Pick<Records, 'inspections' | 'entries'>): InspectionRecord[] {
  const inspectionsById = new Map(inspections.map((inspection) => [inspection.id, inspection]));
  for (const entry of entries) {
    const inspection = entry.inspectionId && applyEntry(inspectionsById.get(entry.inspectionId), entry);
    if (inspection) inspectionsById.set(inspection.id, inspection);
  }
  return [...inspectionsById.values()];
}
