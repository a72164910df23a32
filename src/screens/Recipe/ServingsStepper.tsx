import {makeStyles} from '@rneui/themed';
import {type ReactElement} from 'react';
import {View} from 'react-native';
import {IconButton} from '../../components/IconButton';
import {Text} from '../../components/Text';
import {MAX_SERVINGS, MIN_SERVINGS, servingsSchema} from '../../entities/challenge';
import {useDependencies} from '../../hooks/useDependencies';

interface Props {
    servings: number;
    onChange: (servings: number) => void;
}

export function ServingsStepper({servings, onChange}: Props): ReactElement {
    const styles = useStyles();
    const {dialogs} = useDependencies();

    function requestServings(requestedServings: number): void {
        if (servingsSchema.safeParse(requestedServings).success) {
            onChange(requestedServings);
        } else {
            dialogs.showMessage({
                title: "That's the limit",
                message: `A recipe can serve ${MIN_SERVINGS}–${MAX_SERVINGS} people.`,
            });
        }
    }

    return (
        <View aria-live="polite" style={styles.stepper}>
            <IconButton icon="minus" label="Fewer servings" onPress={() => requestServings(servings - 1)} />
            <Text variant="captionBold">Serves {servings}</Text>
            <IconButton icon="plus" label="More servings" onPress={() => requestServings(servings + 1)} />
        </View>
    );
}

const useStyles = makeStyles(({colors}) => ({
    stepper: {
        flexGrow: 1,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        borderRadius: 12,
        backgroundColor: colors.border,
    },
}));
