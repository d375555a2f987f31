import X from 'lucide-react-native/icons/x';
import { type ReactNode, useRef } from 'react';
import { StyleSheet, type TextInput, useWindowDimensions } from 'react-native';

import { commonText } from '../../i18n/catalogues/common';
import { searchText } from '../../i18n/catalogues/search';
import { IconButton } from '../../ui/button';
import { Fill, Row } from '../../ui/layout';
import { usePageTitle } from '../../ui/page-title';
import { useText } from '../../ui/preferences';
import { BackButton } from '../../ui/screen';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { useTextScale } from '../../ui/text-scale';

const HINT_WIDTH = 160;
const BESIDE_HINT = 110;

interface SearchBarProps {
  value: string;
  onChange: (value: string) => void;
  onSubmit: () => void;
}

export function SearchBar({ value, onChange, onSubmit }: SearchBarProps): ReactNode {
  const text = useText(searchText);
  const title = useText(commonText).search;
  const field = useRef<TextInput>(null);
  const roomy = useWindowDimensions().width >= BESIDE_HINT + HINT_WIDTH * useTextScale();
  usePageTitle(title);

  function clear(): void {
    onChange('');
    field.current?.focus();
  }

  return (
    <Row>
      <BackButton />
      <Text heading={1} style={styles.spokenOnly}>
        {title}
      </Text>
      <Fill>
        <TextField
          ref={field}
          label={text.field}
          hideLabel
          placeholder={roomy ? text.placeholder : title}
          value={value}
          onChangeText={onChange}
          onSubmitEditing={onSubmit}
          // Where Enter opens nothing, the person goes on typing. react-native-web knows only the older prop.
          blurOnSubmit={false}
          autoFocus
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="search"
          after={value !== '' && <IconButton label={text.clear} icon={X} tone="muted" onPress={clear} />}
        />
      </Fill>
    </Row>
  );
}

const styles = StyleSheet.create({
  spokenOnly: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', opacity: 0 },
});
