import type { CollectionName } from '../../domain/records';
import { useLocalization } from '../../hooks/useLocalization';
import { useRepository } from '../../hooks/useRecords';
import type { MenuAction } from './MenuButton';

interface DeleteActionOptions {
  label: string;
  message: string;
  onDeleted?: () => void;
}

export function useDeleteAction(
  collection: CollectionName,
  { id, name }: { id: string; name: string },
  { label, message, onDeleted }: DeleteActionOptions,
): MenuAction {
  const { t } = useLocalization();
  const repository = useRepository();
  return {
    label,
    icon: 'trash-can',
    getDisabledReason: () =>
      repository.hasActiveSession(collection, id) ? t('projects.stopRecordingFirst') : null,
    confirmation: {
      title: t('projects.deleteTitle', { name }),
      message,
      confirmLabel: t('common.delete'),
    },
    onPress() {
      repository.deleteRecord(collection, id);
      onDeleted?.();
    },
  };
}
