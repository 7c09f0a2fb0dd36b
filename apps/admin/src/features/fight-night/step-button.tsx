import type { Endpoint, EndpointInput } from '@combat/contract';
import { Button, type ButtonProps } from '@mui/material';
import type { MouseEvent, ReactNode } from 'react';

import { useApiMutation } from '../../api/queries';

interface StepButtonProps<E extends Endpoint> extends ButtonProps {
  endpoint: E;
  input: EndpointInput<E>;
}

/** Asks for no confirmation, because every step has a button that undoes it. */
export function StepButton<E extends Endpoint>({
  endpoint,
  input,
  ...props
}: StepButtonProps<E>): ReactNode {
  const step = useApiMutation(endpoint);

  function runStep({ detail: clickCount }: MouseEvent): void {
    // By the second click of a double click, the step's undo button is under the pointer.
    if (clickCount <= 1) step.mutate(input);
  }

  return <Button {...props} loading={step.isPending} onClick={runStep} />;
}
