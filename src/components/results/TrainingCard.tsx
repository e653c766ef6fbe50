import { useState, type ReactElement } from 'react';
import { createTextSchema } from '../../domain/fieldSchemas';
import { TEXT_LIMITS } from '../../domain/recordLimits';
import { useLocalization } from '../../hooks/useLocalization';
import { useRecord, useRepository } from '../../hooks/useRecords';
import { Card, Divider } from '../Card';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { SwitchRow } from '../SwitchRow';
import { TextSheet } from './TextSheet';

/** The training switch of a lot and the comments of the trainer. */
export function TrainingCard({ lotId }: { lotId: string }): ReactElement {
  const { t } = useLocalization();
  const repository = useRepository();
  const lot = useRecord('lots', lotId);
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Card>
      <SwitchRow
        label={t('training.switchLabel')}
        hint={t('training.switchHint')}
        isOn={lot.isTraining}
        onChange={isTraining => repository.updateRecord('lots', lotId, { isTraining })}
      />
      <Divider />
      <ListRow
        title={t('training.commentsLabel')}
        subtitle={lot.trainerNote || t('training.noComments')}
        trailing={<Icon name="pen" size={14} color="muted" />}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <TextSheet
          title={t('training.commentsLabel')}
          label={t('training.commentsField')}
          hint={t('training.commentsHint')}
          submitLabel={t('common.save')}
          initialText={lot.trainerNote}
          schema={createTextSchema(TEXT_LIMITS.note)}
          onSubmit={trainerNote => repository.updateRecord('lots', lotId, { trainerNote })}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Card>
  );
}
