import { Button } from '@tendero/ui';
import type { ComponentProps } from 'react';

import { useIsOffline } from '../offline/connectivity';

/** A button whose action needs the server, so it is disabled while offline. */
export const WriteButton = ({ isDisabled, ...props }: ComponentProps<typeof Button>) => (
  <Button {...props} isDisabled={useIsOffline() || isDisabled} />
);
