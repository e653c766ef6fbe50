import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { IconButton } from '../../components/Button';
import { INPUT_STYLE } from '../../components/forms/TextBox';
import { Icon } from '../../components/Icon';
import { useLocalization } from '../../hooks/useLocalization';
import { useTheme } from '../../theme/themes';
import { MAX_FONT_SCALE } from '../../theme/tokens';

interface SearchBarProps {
  query: string;
  onChange: (query: string) => void;
}

export function SearchBar({ query, onChange }: SearchBarProps): ReactElement {
  const { t } = useLocalization();
  const { tw, colors } = useTheme();
  return (
    <View style={tw`flex-row items-center gap-3 rounded-full border border-outline bg-inset pl-4`}>
      <Icon name="magnifying-glass" size={15} color="muted" />
      <TextInput
        aria-label={t('projects.search')}
        placeholder={t('projects.search')}
        placeholderTextColor={colors.placeholder}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        enterKeyHint="search"
        disableFullscreenUI
        autoCorrect={false}
        value={query}
        onChangeText={onChange}
        style={[INPUT_STYLE, tw`min-h-12 min-w-0 flex-1 p-0 text-text`]}
      />
      {query !== '' && (
        <IconButton icon="xmark" label={t('projects.clearSearch')} onPress={() => onChange('')} />
      )}
    </View>
  );
}
