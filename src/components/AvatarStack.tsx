import {makeStyles} from '@rneui/themed';
import {type ReactElement} from 'react';
import {View} from 'react-native';
import {type Author} from '../entities/profile';
import {Avatar} from './Avatar';

interface Props {
    people: Author[];
}

export function AvatarStack({people}: Props): ReactElement {
    const styles = useStyles();
    return (
        <View style={styles.stack}>
            {people.map(person => (
                <View key={person.user_id} style={styles.outline}>
                    <Avatar person={person} size={32} />
                </View>
            ))}
        </View>
    );
}

const useStyles = makeStyles(({colors}) => ({
    stack: {flexDirection: 'row', paddingLeft: 6},
    outline: {marginLeft: -8, padding: 2, borderRadius: 18, backgroundColor: colors.surface},
}));
