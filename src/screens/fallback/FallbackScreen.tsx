import type { ComponentProps, ReactElement } from 'react';
import { SafeFrame, ScrollContent } from '../../components/layout/Screen';
import { StateCard } from '../../components/StateCard';
import { useTheme } from '../../theme/themes';

/** Replaces a screen that cannot be shown. */
export function FallbackScreen(props: ComponentProps<typeof StateCard>): ReactElement {
  const { tw } = useTheme();
  return (
    <SafeFrame>
      <ScrollContent contentContainerStyle={tw`grow justify-center`}>
        <StateCard {...props} />
      </ScrollContent>
    </SafeFrame>
  );
}
