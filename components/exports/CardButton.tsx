import type { ComponentProps } from 'react';
import { Button } from '@/components/ui/Button';
import { useLayout } from '@/theme/recipes';

/** As wide as its label on a tablet, and as its card on a phone. */
export function CardButton(props: ComponentProps<typeof Button>) {
  return (
    <Button style={{ alignSelf: useLayout().isPhone ? 'stretch' : 'flex-start' }} {...props} />
  );
}
