import { router } from 'expo-router';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';

import { commonText } from '../../i18n/catalogues/common';
import { savedText } from '../../i18n/catalogues/saved';
import { IconButton } from '../../ui/button';
import { useColors, useText } from '../../ui/preferences';
import { Header } from '../../ui/screen';

interface SavedHeaderProps {
  sorted?: boolean;
  /** With no places there is nothing to sort. */
  onSort?: (sorted: boolean) => void;
}

export function SavedHeader({ sorted = false, onSort }: SavedHeaderProps): ReactNode {
  const { saved, search } = useText(commonText);
  const text = useText(savedText);
  const { accent } = useColors();
  return (
    <Header
      title={saved}
      actions={
        <>
          {onSort && (
            <IconButton
              label={sorted ? text.myOrder : text.mildestFirst}
              icon={ArrowDownUp}
              tone={sorted ? 'onAccent' : 'text'}
              style={sorted && { backgroundColor: accent }}
              onPress={() => onSort(!sorted)}
            />
          )}
          <IconButton label={search} icon={Search} onPress={() => router.navigate('/search')} />
        </>
      }
    />
  );
}
