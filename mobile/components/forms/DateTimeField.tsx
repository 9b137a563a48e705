import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Row, Stack } from '@/components/ui/Stack';
import { DateTimeInput } from './DateTimeInput';
import { Field, type DateTimeFieldProps } from './Field';

export function DateTimeField(props: DateTimeFieldProps): ReactElement {
  const { label, value, onChange, now = Date.now, hideNow, part, optional } = props;
  return (
    <Field {...props}>
      <Row>
        <Stack grow>
          <DateTimeInput {...props} />
        </Stack>
        {!hideNow && !part && (
          <Button
            variant="outlined"
            label="Now"
            accessibilityLabel={`Now, for ${label}`}
            onPress={() => onChange(new Date(now()).toISOString())}
          />
        )}
        {optional && value ? (
          <IconButton icon="close" label={`Clear ${label}`} onPress={() => onChange(null)} />
        ) : null}
      </Row>
    </Field>
  );
}
