import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shortenName } from '../../rules/name';
import { bestEffort, withDeadline } from '../../device/best-effort';
import { useApp } from '../../state/hooks';

export type DictationTrouble =
  'unsupported' | 'language_missing' | 'denied' | 'nothing_heard' | 'failed';

interface NameDictation {
  isListening: boolean;
  trouble: DictationTrouble | null;
  start: () => Promise<void>;
  stop: () => void;
}

export function useDictation(onName: (name: string) => void): NameDictation {
  const app = useApp();
  const { dictation } = app.device;
  const { language } = useTranslation().i18n;
  const [isListening, setIsListening] = useState(false);
  const [trouble, setTrouble] = useState<DictationTrouble | null>(null);
  const isFieldShowing = useRef(false);

  useEffect(() => {
    isFieldShowing.current = true;
    return () => {
      isFieldShowing.current = false;
    };
  }, []);

  // The microphone is open only while the screen says so.
  useEffect(() => {
    if (isListening) return () => bestEffort(() => dictation.stop());
  }, [dictation, isListening]);

  async function takeName(): Promise<DictationTrouble | null> {
    const support = await withDeadline(dictation.support(language));
    if (support !== 'available') return support;
    if ((await app.askPermission('microphone')) !== 'granted') return 'denied';
    if (!isFieldShowing.current) return null;

    setIsListening(true);
    const name = shortenName(await dictation.listen(language));
    if (name === '') return 'nothing_heard';
    if (isFieldShowing.current) onName(name);
    return null;
  }

  async function start(): Promise<void> {
    setTrouble(null);
    try {
      setTrouble(await takeName());
    } catch {
      setTrouble('failed');
    }
    setIsListening(false);
  }

  return { isListening, trouble, start, stop: () => setIsListening(false) };
}
