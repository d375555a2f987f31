import type { Present } from '@windchill/core/forecast/present';
import type { Forecast } from '@windchill/core/forecast/schema';
import type { Place } from '@windchill/core/places/place';
import Share from 'lucide-react-native/icons/share';
import type { ComponentProps, ReactNode } from 'react';

import { share } from './share';
import { readingBody, type ShareBody, shareMessage } from './share-message';
import { shareText } from '../../i18n/catalogues/plan-share';
import { IconButton } from '../../ui/button';
import { useFormat, useText } from '../../ui/preferences';
import { useToast } from '../../ui/toast';

interface Shared {
  place: Place;
  forecast: Forecast;
  present: Present;
}

interface ShareButtonProps extends Pick<ComponentProps<typeof IconButton>, 'label' | 'tone' | 'style'> {
  weather: Shared;
  body: ShareBody;
}

/** Says so where the text was copied instead, or could not be. */
export function ShareButton({
  weather: { place, forecast, present },
  body,
  ...look
}: ShareButtonProps): ReactNode {
  const format = useFormat();
  const text = useText(shareText);
  const toast = useToast();
  const onPress = (): void =>
    void share(shareMessage(place, forecast, present, format, body)).then(
      (outcome) => outcome === 'copied' && toast({ message: text.copied }),
      () => toast({ message: text.failed }),
    );
  return <IconButton {...look} icon={Share} onPress={onPress} />;
}

export function ShareReading(weather: Shared): ReactNode {
  const { shareReading } = useText(shareText);
  const { headline } = weather.present;
  return (
    headline && (
      <ShareButton
        label={shareReading}
        weather={weather}
        body={readingBody(headline)}
        tone="muted"
        style={{ backgroundColor: 'transparent' }}
      />
    )
  );
}
