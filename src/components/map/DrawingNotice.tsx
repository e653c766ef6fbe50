import { useEffect, useState, type ReactNode } from 'react';
import { useAppServices } from '../../hooks/useAppServices';
import { useLocalization } from '../../hooks/useLocalization';
import { MapPill } from './MapPill';

const NOTICE_DELAY_MS = 400;

/** Appears after a delay, so that a short rebuild causes no flicker. */
export function DrawingNotice(): ReactNode {
  const { clock } = useAppServices();
  const { t } = useLocalization();
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => clock.startTimeout(() => setIsVisible(true), NOTICE_DELAY_MS), [clock]);
  return isVisible && <MapPill>{t('map.drawing')}</MapPill>;
}
