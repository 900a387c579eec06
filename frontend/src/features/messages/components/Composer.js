import { nanoid } from '@reduxjs/toolkit';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { checkForm } from '#rules/fields';
import { messageForm } from '#rules/messageForms';
import { ActionButton } from '../../../common/components/ActionButton';
import { DiscardGuard } from '../../../common/components/DiscardGuard';
import { Notice } from '../../../common/components/Notice';
import { TextField } from '../../../common/components/TextField';
import { LAYOUT, SPACE } from '../../../constants/theme';
import { useSendMessageMutation } from '../api/messagesApi';

/** The box in which a message stays until the server has it. */
export function Composer({ thread, onSent }) {
  const [sendMessage] = useSendMessageMutation();
  const [text, setText] = useState('');
  const [failure, setFailure] = useState(null);
  const attempt = useRef(null);
  const isBlank = text.trim() === '';
  const { values, errors } = checkForm(messageForm, { body: text });

  async function handleSend() {
    // A try that timed out may have arrived, so the same words go again under the same key.
    if (attempt.current?.body !== values.body) attempt.current = { ...values, key: nanoid() };
    const { error } = await sendMessage({ thread, ...attempt.current });
    setFailure(error);
    if (error) return;
    attempt.current = null;
    // Whatever was typed while it was on its way is the start of the next message.
    setText((typed) => (typed.startsWith(text) ? typed.slice(text.length).trimStart() : typed));
    onSent();
  }

  return (
    <>
      <DiscardGuard hasChanges={!isBlank} />
      {failure && !isBlank && (
        <Notice tone="danger" title="Not sent">
          {failure.message}
        </Notice>
      )}
      <View style={styles.row}>
        <TextField
          name="Your message"
          placeholder="Write a message"
          multiline
          value={text}
          onChangeText={setText}
          error={isBlank ? undefined : errors?.body}
          style={LAYOUT.fill}
        />
        <ActionButton title="Send" disabled={Boolean(errors)} onPress={handleSend} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACE.sm },
});
