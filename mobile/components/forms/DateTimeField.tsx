import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Row, Stack } from '@/components/ui/Stack';
import { DateTimeInput } from './DateTimeInput';
import { Field, type DateTimeFieldProps } from './Field';

export function DateTimeField(props: DateTimeFieldProps): ReactElement {
  const { label, optional, disabled, value, onChange, now = Date.now, hideNow } = props;
  return (
    <Field {...props}>
      <Row>
        <Stack grow>
          <DateTimeInput {...props} />
        </Stack>
        {optional && value ? (
          <IconButton
            icon="close"
            label={`Clear ${label}`}
            disabled={disabled}
            onPress={() => onChange(null)}
          />
        ) : (
          !hideNow && (
            <Button
              variant="outlined"
              label="Now"
              accessibilityLabel={`Now, for ${label}`}
              disabled={disabled}
              onPress={() => onChange(new Date(now()).toISOString())}
            />
          )
        )}
      </Row>
    </Field>
  );
}
