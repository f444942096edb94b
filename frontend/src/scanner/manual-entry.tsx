import { cleanScan } from '@waybills/domain';
import { useState, type ReactElement } from 'react';

import { scannerIds } from '@/constants/test-ids/scanner';
import { Button } from '@/src/components/button';
import { FormScroll } from '@/src/components/form-scroll';
import { Notice } from '@/src/components/notice';
import { TextField } from '@/src/components/text-field';
import { HOW_TO_ALLOW_CAMERA, openCameraSettings } from '@/src/platform/camera';

export type WhyTyping = 'chosen' | 'denied' | 'broken';

type Props = { why: WhyTyping; onTyped(text: string): void; onUseCamera(): void };

export function ManualEntry({ why, onTyped, onUseCamera }: Props): ReactElement {
  const [typed, setTyped] = useState('');
  const text = cleanScan(typed);
  const finish = (): void => void (text && onTyped(text));

  return (
    <FormScroll>
      {why === 'denied' && (
        <Notice
          tone="amber"
          icon="videocam-off-outline"
          title="No access to the camera"
          message={`Scanning needs the camera’s permission; no picture is kept. ${HOW_TO_ALLOW_CAMERA}, or type the number below.`}
          testID={scannerIds.denied}
        >
          {openCameraSettings && (
            <Button
              kind="washed"
              tone="amber"
              icon="settings-outline"
              label="Open settings"
              onPress={openCameraSettings}
              testID={scannerIds.settings}
            />
          )}
        </Notice>
      )}
      {why === 'broken' && (
        <Notice
          tone="red"
          title="The camera didn’t start"
          message="Another app may be using it. Try it again, or type the number below."
          testID={scannerIds.broken}
        />
      )}
      <TextField
        label="Type the number"
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={finish}
        autoFocus={why === 'chosen'}
        autoCapitalize="characters"
        enterKeyHint="done"
        testID={scannerIds.manual}
      />
      <Button
        icon="checkmark"
        label="Use this number"
        disabled={!text}
        onPress={finish}
        testID={scannerIds.manualUse}
      />
      <Button
        kind="plain"
        icon="camera-outline"
        label="Try the camera again"
        onPress={onUseCamera}
        testID={scannerIds.retry}
      />
    </FormScroll>
  );
}
