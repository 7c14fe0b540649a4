import { Sheet, type SheetProps } from '../shared/Sheet';
import { SubmitArea, type SubmitAreaProps } from './SubmitArea';

type Props = Omit<SheetProps, 'footer'> & SubmitAreaProps;

export function FormSheet({ title, subtitle, children, ...submitProps }: Props) {
  return (
    <Sheet title={title} subtitle={subtitle} footer={<SubmitArea {...submitProps} />}>
      {children}
    </Sheet>
  );
}
