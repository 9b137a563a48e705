import type { ReactElement, ReactNode } from 'react';
import { Button, type Action } from './Button';
import { Row, Stack } from './Stack';
import { Meta, Text } from './Text';

interface SectionProps {
  title: string;
  /** A count or other short fact at the right of the heading. */
  meta?: string;
  action?: Action;
  children?: ReactNode;
}

export function Section({ title, meta, action, children }: SectionProps): ReactElement {
  return (
    <Stack gap="sm">
      <Row>
        <Text role="heading" variant="heading" grow>
          {title}
        </Text>
        <Meta>{meta}</Meta>
        {action && <Button variant="plain" {...action} />}
      </Row>
      {children}
    </Stack>
  );
}
