import { idSchema } from '@watchlamp/contract/primitives';
import { useReportLookup } from '@/api/attachments';
import { useIsLive } from '@/api/connection';
import { getReportTarget, type AttachOrigin, type UploadTarget } from '@/models/upload';

export interface TargetSelection {
  /** Null while the report number is empty, invalid or known not to exist. */
  target: UploadTarget | null;
  isReportSelected: boolean;
  hint?: string;
  error?: string;
  confirmation?: string;
}

/** `reportNumber` is null while the origin's own target is selected. */
export function useTargetSelection(
  origin: AttachOrigin,
  reportNumber: string | null,
): TargetSelection {
  const isLive = useIsLive();
  const typedNumber = idSchema.safeParse(reportNumber).data ?? null;
  const { data: report, isFetching } = useReportLookup(isLive ? typedNumber : null);

  const isReportSelected = reportNumber !== null || origin.target === null;
  if (!isReportSelected) return { target: origin.target, isReportSelected };
  if (typedNumber === null) return { target: null, isReportSelected };
  if (report === null) {
    return { target: null, isReportSelected, error: `No report has the number ${typedNumber}` };
  }
  if (report) {
    const target = getReportTarget(report.number);
    const confirmation = report.title
      ? `${target.label}: ${report.title}`
      : `${target.label} found`;
    return { target, isReportSelected, confirmation };
  }
  const hint = isFetching
    ? 'Checking the number…'
    : 'The number will be checked when the upload is sent.';
  return { target: getReportTarget(typedNumber), isReportSelected, hint };
}
