import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Row, Stack } from '@/components/ui/Stack';
import { DateTimeInput } from './DateTimeInput';
import { Field, type DateTimeFieldProps } from './Field';

export function DateTimeField(props: DateTimeFieldProps): ReactElement {
  const { label, onChange, now = Date.now, hideNow } = props;
  return (
    <Field {...props}>
      <Row>
        <Stack grow>
          <DateTimeInput {...props} />
        </Stack>
        {!hideNow && (
          <Button
            variant="outlined"
            label="Now"
            accessibilityLabel={`Now, for ${label}`}
            onPress={() => onChange(new Date(now()).toISOString())}
          />
        )}
      </Row>
    </Field>
  );
}
