import type { Endpoint, EndpointInput } from '@combat/contract';
import { Button, type ButtonProps } from '@mui/material';
import type { ReactNode } from 'react';

import { useApiMutation } from '../../api/queries';
import { ignoreRepeatedClicks } from '../../components/ignore-repeated-clicks';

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
  const runStep = ignoreRepeatedClicks(() => step.mutate(input));
  return <Button {...props} loading={step.isPending} onClick={runStep} />;
}
