import type { Tone } from '../../theme';
import { getInitials } from '../../utils/text';
import { IconTile } from './IconTile';

const TONES: Tone[] = ['primary', 'purple', 'success', 'cyan', 'warning'];

interface Props {
  name: string | null;
  size?: number;
}

export function Avatar({ name, size }: Props) {
  if (!name)
    return <IconTile content={{ icon: 'account' }} tone="cyan" shape="circle" size={size} />;

  const charCodeSum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const tone = TONES[charCodeSum % TONES.length];
  return <IconTile content={{ text: getInitials(name) }} tone={tone} shape="circle" size={size} />;
}
