import {type ReactElement, type ReactNode, useState} from 'react';
import {Button} from '../../components/Button';
import {ErrorMessage} from '../../components/ErrorMessage';
import {ScrollScreen} from '../../components/ScrollScreen';
import {TagField} from '../../components/TagField';
import {TextField} from '../../components/TextField';
import {type GroupDetails, groupNameSchema, MAX_GROUP_NAME_LENGTH} from '../../entities/group';
import {type GroupDraft, parseGroupDraft} from '../../entities/groupDraft';
import {MAX_TAG_COUNT} from '../../entities/tag';
import {COMMON_TAGS} from '../../entities/tagSearch';
import {getValidationMessage} from '../../entities/text';

interface Props {
    draft: GroupDraft;
    onChange: (draft: GroupDraft) => void;
    submitLabel: string;
    /** Called only when every field is valid. */
    onSubmit: (details: GroupDetails) => void;
    isPending: boolean;
    errorMessage: string | null;
    /** Rendered above the fields. */
    children?: ReactNode;
}

export function GroupForm({
    draft,
    onChange,
    submitLabel,
    onSubmit,
    isPending,
    errorMessage,
    children,
}: Props): ReactElement {
    const [isSubmitted, setIsSubmitted] = useState(false);

    function submitForm(): void {
        setIsSubmitted(true);
        const details = parseGroupDraft(draft);
        if (details !== null) {
            onSubmit(details);
        }
    }

    const footer = (
        <>
            {errorMessage !== null && <ErrorMessage text={errorMessage} />}
            <Button label={submitLabel} isLoading={isPending} onPress={submitForm} />
        </>
    );

    return (
        <ScrollScreen footer={footer}>
            {children}
            <TextField
                label="Group name"
                placeholder="Sunday Supper Club"
                hint="The people you invite see this"
                errorMessage={isSubmitted ? getValidationMessage(groupNameSchema, draft.name) : null}
                lengthLimit={MAX_GROUP_NAME_LENGTH}
                autoCapitalize="words"
                autoFocus={draft.name === ''}
                returnKeyType="done"
                value={draft.name}
                onChangeText={name => onChange({...draft, name})}
            />
            <TagField
                label="Tags (optional)"
                hint="With tags, anyone can find the group, see its name, owner and size, and ask to join. You decide who gets in."
                value={draft.tag_input}
                onChange={tagInput => onChange({...draft, tag_input: tagInput})}
                maxTagCount={MAX_TAG_COUNT}
                suggestedTags={COMMON_TAGS}
                isSubmitted={isSubmitted}
            />
        </ScrollScreen>
    );
}
