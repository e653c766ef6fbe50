import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/overlay/ConfirmSheet';
import { TextSheet } from '../../components/results/TextSheet';
import { createRequiredTextSchema } from '../../domain/fieldSchemas';
import { TEXT_LIMITS } from '../../domain/recordLimits';
import type { Session } from '../../domain/records';
import { useAccountServices } from '../../hooks/useAccountServices';
import { useLocalization } from '../../hooks/useLocalization';
import { useRepository } from '../../hooks/useRecords';
import type { LotResults } from '../../report/figures/types';

const BUTTON_APPEARANCE = { variant: 'secondary', size: 'small' } as const;

interface SessionActionProps {
  session: Session;
  results: LotResults;
}

function ExcludeButton({ session: { id, lotId } }: { session: Session }): ReactElement {
  const { t } = useLocalization();
  const repository = useRepository();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        {...BUTTON_APPEARANCE}
        icon="ban"
        label={t('result.sessions.exclude')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <TextSheet
          title={t('result.sessions.exclude')}
          label={t('result.sessions.reason')}
          hint={t('result.sessions.reasonHint')}
          submitLabel={t('result.sessions.confirmExclusion')}
          schema={createRequiredTextSchema(TEXT_LIMITS.description)}
          onSubmit={reason =>
            repository.createRecord('sessionExclusions', { lotId, sessionId: id, reason })
          }
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

function EndButton({ session, results }: SessionActionProps): ReactElement {
  const { t, formatter } = useLocalization();
  const repository = useRepository();
  const [isConfirming, setIsConfirming] = useState(false);
  const summary = results.summary.sessions.find(({ sessionId }) => sessionId === session.id);
  const endMs = Math.max(summary?.lastSampleMs ?? 0, Date.parse(session.startedAt));

  function endSession(): void {
    const endedAt = new Date(endMs).toISOString();
    repository.updateRecord('sessions', session.id, { state: 'completed', endedAt });
  }

  return (
    <>
      <Button
        {...BUTTON_APPEARANCE}
        icon="stop"
        label={t('result.sessions.end')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('result.sessions.endTitle')}
          message={t('result.sessions.endMessage', { time: formatter.formatDateTime(endMs) })}
          confirmLabel={t('result.sessions.end')}
          onConfirm={endSession}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

/** A session that this device is recording has no action: it ends on the live screen. */
export function SessionAction({ session, results }: SessionActionProps): ReactElement | null {
  const { t } = useLocalization();
  const { repository, installationId } = useAccountServices().storage;
  // Two offline devices can each have excluded the session.
  const exclusions = results.exclusions.filter(({ sessionId }) => sessionId === session.id);

  function includeSession(): void {
    exclusions.forEach(({ id }) => repository.deleteRecord('sessionExclusions', id));
  }

  if (exclusions.length > 0) {
    return (
      <Button
        {...BUTTON_APPEARANCE}
        icon="rotate-left"
        label={t('result.sessions.include')}
        onPress={includeSession}
      />
    );
  }
  if (session.state === 'completed') {
    return <ExcludeButton session={session} />;
  }
  return session.installationId === installationId ? null : (
    <EndButton session={session} results={results} />
  );
}
