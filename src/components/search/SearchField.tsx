import {type ReactElement} from 'react';
import {IconButton} from '../IconButton';
import {TextField} from '../TextField';

interface Props {
    /** Also the placeholder. */
    label: string;
    value: string;
    onChangeText: (text: string) => void;
    onSubmitEditing?: () => void;
    errorMessage?: string | null;
}

export function SearchField(props: Props): ReactElement {
    const {label, value, onChangeText} = props;
    return (
        <TextField
            isLabelHidden
            placeholder={label}
            icon="magnifying-glass"
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="search"
            trailing={value !== '' && <IconButton icon="xmark" label="Clear" onPress={() => onChangeText('')} />}
            {...props}
        />
    );
}
