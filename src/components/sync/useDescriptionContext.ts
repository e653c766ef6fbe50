import { useLocalization } from '../../hooks/useLocalization';
import { useRepository } from '../../hooks/useRecords';
import type { DescriptionContext } from './describeFields';

export function useDescriptionContext(): DescriptionContext {
  return { ...useLocalization(), repository: useRepository() };
}
