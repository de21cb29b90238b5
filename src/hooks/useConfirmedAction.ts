import { announceFailure } from '@/components/organisms';
import { type ConfirmOptions, useConfirm } from '@/context/overlay';

/** Returns a function that runs action if the user confirms, and announces its failure. */
export function useConfirmedAction(): (
  options: ConfirmOptions,
  action: () => Promise<void>,
) => void {
  const confirm = useConfirm();
  return (options, action) => {
    confirm(options)
      .then((isConfirmed) => (isConfirmed ? action() : undefined))
      .catch(announceFailure);
  };
}
