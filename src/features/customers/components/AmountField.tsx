import { TextField } from '../../../components/forms';

interface Props {
  label: string;
  value: string;
  onChange: (text: string) => void;
  error?: string;
  onSubmitEditing: () => void;
}

export function AmountField(props: Props) {
  return <TextField {...props} prefix="RM" variant="figureLarge" inputMode="decimal" autoFocus />;
}
