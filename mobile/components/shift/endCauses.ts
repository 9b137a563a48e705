import type { Shift } from '@patrol/core';

const CAUSES = {
  officer: 'Ended',
  supervisor: 'Ended by a supervisor',
  newer_shift: 'Ended by a newer shift',
};

export const describeEnd = ({ endCause }: Shift): string => CAUSES[endCause ?? 'officer'];
