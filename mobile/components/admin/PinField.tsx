import { parseCoordinates, type LatLng } from '@patrol/core';
import { useState, type ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { Field, TextField } from '@/components/forms';
import { SiteMap, type MapPin } from '@/components/map';
import { Button, Row, Stack } from '@/components/ui';
import { useLivePosition } from '@/lib/hooks/tracking/useLivePosition';
import { pinHere } from '@/lib/services/pinHere';

type Axis = keyof LatLng;
const AXES = { lat: 'Latitude', lng: 'Longitude' };

interface PinFieldProps {
  /** How the pin is drawn. */
  pin: Omit<MapPin, 'id' | Axis>;
  /** Pins to find one's way by. */
  around?: MapPin[];
}

/** The `lat` and `lng` of the enclosing form: tapped on the map, typed, or taken from the phone. */
export function PinField({ pin, around = [] }: PinFieldProps): ReactElement {
  const { control } = useFormContext<Record<Axis, number | null>>();
  const axes = {
    lat: useController({ control, name: 'lat' }),
    lng: useController({ control, name: 'lng' }),
  };
  // Shown in place of the number while it is being typed, or if it is none.
  const [typed, setTyped] = useState<Partial<Record<Axis, string>>>({});
  // The map follows typed coordinates, but stays still under a tap.
  const [refits, setRefits] = useState(0);
  const [asked, setAsked] = useState(0);
  const { fix } = useLivePosition(asked);

  function place({ lat, lng }: Partial<LatLng>, texts: typeof typed = {}): void {
    if (lat !== undefined) axes.lat.field.onChange(lat);
    if (lng !== undefined) axes.lng.field.onChange(lng);
    setTyped(texts);
  }

  function type(axis: Axis, text: string): void {
    const read = parseCoordinates(text, axis);
    const isPair = 'lat' in read && 'lng' in read;
    place(read, { ...(!isPair && typed), [axis]: text });
    setRefits((count) => count + 1);
  }

  async function takePosition(): Promise<void> {
    const here = await pinHere();
    setAsked((count) => count + 1);
    if (!here) return;
    place(here);
    setRefits((count) => count + 1);
  }

  function input(axis: Axis): ReactElement {
    const { field, fieldState } = axes[axis];
    return (
      <Stack grow>
        <TextField
          label={AXES[axis]}
          keypad="signed"
          value={typed[axis] ?? String(field.value ?? '')}
          error={fieldState.error?.message}
          inputRef={field.ref}
          onChange={(text) => type(axis, text)}
          onBlur={() => {
            if (!Number.isNaN(field.value)) setTyped((texts) => ({ ...texts, [axis]: undefined }));
          }}
        />
      </Stack>
    );
  }

  const at = { lat: axes.lat.field.value ?? NaN, lng: axes.lng.field.value ?? NaN };
  return (
    <Stack>
      <Field label="Map pin" hint="Tap the map, or type or paste the coordinates.">
        <SiteMap
          pins={[...around, { ...pin, ...at, id: 'placed' }]}
          position={fix}
          fitKey={refits}
          onPressMap={(point) => place(point)}
        />
      </Field>
      <Row align="start">
        {input('lat')}
        {input('lng')}
      </Row>
      <Button
        variant="outlined"
        icon="my-location"
        label="Use my position"
        onPress={takePosition}
      />
    </Stack>
  );
}
