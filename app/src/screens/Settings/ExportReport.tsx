import { Notice } from '../../components/Notice';
import { TransferProgress } from '../../components/TransferProgress';
import type { ExportStatus } from './useExport';

interface Props {
  status: ExportStatus;
  onCancel(): void;
}

export function ExportReport({ status: { tone, text }, onCancel }: Props) {
  return tone === 'busy' ? (
    <TransferProgress text={text} onCancel={onCancel} />
  ) : (
    <Notice tone={tone} text={text} testID="export-outcome" />
  );
}
