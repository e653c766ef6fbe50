import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useAppServices } from '../../hooks/useAppServices';
import { useLocalization } from '../../hooks/useLocalization';
import { useTheme } from '../../theme/themes';
import { AppText } from '../AppText';
import { Button } from '../Button';

/** A new code invalidates the previous one, so the previous e-mail gets time to arrive. */
const RESEND_DELAY_MS = 30_000;

interface ResendCodeButtonProps {
  /** Monotonic time of the previous request. */
  sentAtMs: number;
  onPress: () => Promise<void>;
}

export function ResendCodeButton({ sentAtMs, onPress }: ResendCodeButtonProps): ReactElement {
  const { t } = useLocalization();
  const { tw } = useTheme();
  const { clock } = useAppServices();
  const [nowMs, setNowMs] = useState(sentAtMs);
  const elapsedMs = Math.max(0, nowMs - sentAtMs);
  const remainingS = Math.ceil((RESEND_DELAY_MS - elapsedMs) / 1000);
  const isWaiting = remainingS > 0;

  useEffect(() => {
    if (isWaiting) {
      return clock.startInterval(() => setNowMs(clock.getMonotonicMs()), 1000);
    }
  }, [clock, isWaiting]);

  return isWaiting ? (
    <View style={tw`min-h-12 items-center justify-center`}>
      <AppText variant="small" color="muted">
        {t('account.code.resendCountdown', { seconds: remainingS })}
      </AppText>
    </View>
  ) : (
    <Button variant="secondary" size="small" label={t('account.code.resend')} onPress={onPress} />
  );
}
