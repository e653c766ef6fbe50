import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { CardHeading } from '../../components/Card';
import { useTheme } from '../../theme/themes';

interface SectionHeadingProps {
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
}

export function SectionHeading(props: SectionHeadingProps): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw`-mb-1 pl-1 pt-2`}>
      <CardHeading {...props} />
    </View>
  );
}
