import {type ReactElement, useState} from 'react';
import {Button} from '../../components/Button';
import {ScrollScreen} from '../../components/ScrollScreen';
import {TextField} from '../../components/TextField';
import {displayNameSchema, MAX_DISPLAY_NAME_LENGTH} from '../../entities/profile';
import {getValidationMessage} from '../../entities/text';
import {useCloseScreen} from '../../hooks/useCloseScreen';
import {useDailyLimitMessage} from '../../hooks/useDailyLimitMessage';
import {useProfile} from '../../hooks/useProfile';
import {useTextDraft} from '../../hooks/useTextDraft';

export function NameScreen(): ReactElement {
    const closeScreen = useCloseScreen();
    const [profile, updateProfile] = useProfile();
    const [text, setText] = useTextDraft('display_name', profile.display_name);
    const [isSubmitted, setIsSubmitted] = useState(false);
    const limitMessage = useDailyLimitMessage('rename');
    const errorMessage = limitMessage ?? getValidationMessage(displayNameSchema, text);

    function clearDraft(): void {
        setText(profile.display_name);
    }

    function saveName(): void {
        setIsSubmitted(true);
        if (errorMessage === null) {
            updateProfile({display_name: displayNameSchema.parse(text)});
            clearDraft();
            closeScreen();
        }
    }

    return (
        <ScrollScreen footer={<Button label="Save" onPress={saveName} />}>
            <TextField
                label="Your name"
                isLabelHidden
                hint="Other cooks see this. It changes on your past posts and comments too."
                errorMessage={isSubmitted ? errorMessage : limitMessage}
                lengthLimit={MAX_DISPLAY_NAME_LENGTH}
                autoFocus
                autoCapitalize="words"
                autoComplete="name"
                returnKeyType="done"
                value={text}
                onChangeText={setText}
                onSubmitEditing={saveName}
            />
            {text !== profile.display_name && <Button label="Discard changes" variant="text" onPress={clearDraft} />}
        </ScrollScreen>
    );
}
