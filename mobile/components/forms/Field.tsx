import type { ReactElement, ReactNode } from 'react';
import { Icon } from '@/components/ui/Icon';
import { Row, Stack } from '@/components/ui/Stack';
import { Meta, Text } from '@/components/ui/Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  optional?: boolean;
}

/** Declared here for the field and both twins of its input. */
export interface DateTimeFieldProps extends FieldProps {
  /** Asks for one part alone, as `2027-03-27` or `22:00`, which belongs to no zone. */
  part?: 'date' | 'time';
  /** An ISO time, unless `part` is given. */
  value: string | null | undefined;
  onChange: (value: string | null) => void;
  now?: () => number;
  hideNow?: boolean;
}

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  if (!message) return null;
  return (
    <Row gap="xs" align="start" role="alert" aria-live="polite">
      <Icon name="error-outline" size={18} tone="danger" />
      <Text variant="meta" tone="danger">
        {message}
      </Text>
    </Row>
  );
}

interface FrameProps extends FieldProps {
  counter?: string;
  children: ReactNode;
}

/** The label above a control, and its error or hint beneath. */
export function Field({
  label,
  hint,
  error,
  optional,
  counter,
  children,
}: FrameProps): ReactElement {
  const aside = [optional && 'Optional', counter].filter(Boolean).join(' · ');
  return (
    <Stack gap="xs">
      <Row justify="between">
        <Text variant="label">{label}</Text>
        <Meta>{aside}</Meta>
      </Row>
      {children}
      <FieldError message={error} />
      {!error && <Meta>{hint}</Meta>}
    </Stack>
  );
}
