import {Children, Fragment, isValidElement, type ReactElement, type ReactNode} from 'react';
import {twMerge} from 'tailwind-merge';
import {Card} from '@/components/blocks/Card/Card';
import {Divider} from '@/components/blocks/Divider/Divider';

interface RowGroupProps {
  className?: string;
  children: ReactNode;
}

/** A card with a hairline between its direct children. */
export function RowGroup({className, children}: RowGroupProps): ReactElement {
  return (
    <Card className={twMerge('px-4 py-0.5', className)}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}
