import Delete from 'lucide-react-native/icons/delete';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { BACKSPACE } from '@/lib/references/draft';
import { t } from '@/locales';
import { Key, KeyGrid } from './KeyGrid';

const ACROSS = 3;

interface Props {
  /** For an end in another chapter, such as "4:2". */
  takesColon: boolean;
  onKey(key: string): void;
}

export function DigitPad({ takesColon, onKey }: Props) {
  return (
    <KeyGrid>
      {[...'123456789:0'].map((key) => (
        <Key
          key={key}
          across={ACROSS}
          aria-label={key === ':' ? t('correction.colon') : key}
          disabled={key === ':' && !takesColon}
          onPress={() => onKey(key)}
        >
          <Text variant="title">{key}</Text>
        </Key>
      ))}
      <Key across={ACROSS} aria-label={t('correction.backspace')} onPress={() => onKey(BACKSPACE)}>
        <Icon glyph={Delete} />
      </Key>
    </KeyGrid>
  );
}
