import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactNode } from 'react';

import { Banner } from './banner';
import { useText } from './preferences';
import { commonText } from '../i18n/catalogues/common';

interface LocationNoticeProps {
  status: 'idle' | keyof typeof commonText.en.location;
  locate: () => void;
}

export function LocationNotice({ status, locate }: LocationNoticeProps): ReactNode {
  const text = useText(commonText);
  if (status === 'idle') return null;
  const failed = status !== 'locating';
  return (
    <Banner
      icon={failed ? LocateOff : LocateFixed}
      message={text.location[status]}
      action={failed ? { label: text.retry, onPress: locate } : undefined}
    />
  );
}
