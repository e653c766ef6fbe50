import { memo } from 'react';
import { AppText } from '../../../components/AppText';
import type { LatLng } from '../../../domain/geometry/types';
import { validateBoundary } from '../../../domain/geometry/validateBoundary';
import { useLocalization } from '../../../hooks/useLocalization';
import { formatViolation } from '../../../i18n/formatViolation';
import { useTheme } from '../../../theme/themes';

interface BoundaryHintProps {
  points: LatLng[];
  selectedIndex: number | null;
}

export const BoundaryHint = memo(({ points, selectedIndex }: BoundaryHintProps) => {
  const localization = useLocalization();
  const { t } = localization;
  const { tw } = useTheme();
  const problem = validateBoundary(points);
  const isProblemShown = problem !== null && problem !== 'tooFewPoints' && selectedIndex === null;
  const instruction =
    selectedIndex === null
      ? t('boundary.addHint')
      : t('boundary.moveHint', { number: selectedIndex + 1 });
  return (
    <AppText
      aria-live="polite"
      variant="caption"
      color={isProblemShown ? 'error' : 'muted'}
      style={tw`min-h-9 text-center`}>
      {isProblemShown ? formatViolation({ code: problem }, localization) : instruction}
    </AppText>
  );
});
