import type { View } from '@windchill/core/forecast/view';
import type { Place } from '@windchill/core/places/place';
import Share from 'lucide-react-native/icons/share';
import type { ComponentProps, ReactNode } from 'react';

import { share } from './share';
import { shareText } from '../../i18n/catalogues/plan-share';
import { IconButton } from '../../ui/button';
import { useFormat, useText } from '../../ui/preferences';
import { useToast } from '../../ui/toast';
import { readingBody, type ShareBody, sharedText } from '../wording/shared-text';

interface Shared {
  place: Place;
  view: View;
}

interface ShareButtonProps
  extends Shared, Pick<ComponentProps<typeof IconButton>, 'label' | 'tone' | 'style'> {
  body: ShareBody;
}

/** Says so where the text was copied instead, or could not be. */
export function ShareButton({ place, view, body, ...look }: ShareButtonProps): ReactNode {
  const format = useFormat();
  const text = useText(shareText);
  const toast = useToast();
  const onPress = (): void =>
    void share(sharedText(place, view, format, body)).then(
      (outcome) => outcome === 'copied' && toast({ message: text.copied }),
      () => toast({ message: text.failed }),
    );
  return <IconButton {...look} icon={Share} onPress={onPress} />;
}

export function ShareReading(weather: Shared): ReactNode {
  const { shareReading } = useText(shareText);
  const { headline } = weather.view;
  return (
    headline && (
      <ShareButton
        label={shareReading}
        {...weather}
        body={readingBody(weather.view, headline)}
        tone="muted"
        style={{ backgroundColor: 'transparent' }}
      />
    )
  );
}
