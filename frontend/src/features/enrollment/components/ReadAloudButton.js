import * as Speech from 'expo-speech';
import { useEffect, useState } from 'react';
import { Chip } from '../../../common/components/Chip';

/** The voice assistant. It falls silent when it leaves the screen, so key it by its question. */
export function ReadAloudButton({ text }) {
  const [isSpeaking, setIsSpeaking] = useState(false);

  useEffect(() => {
    if (!isSpeaking) return undefined;
    const finish = () => setIsSpeaking(false);
    Speech.speak(text, { language: 'en-US', onDone: finish, onError: finish });
    return () => void Speech.stop();
  }, [isSpeaking, text]);

  return (
    <Chip
      label={isSpeaking ? 'Stop reading' : 'Read aloud'}
      icon={isSpeaking ? 'stop' : 'volume-high'}
      onPress={() => setIsSpeaking(!isSpeaking)}
    />
  );
}
