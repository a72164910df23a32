import {makeStyles} from '@rneui/themed';
import {type ReactElement} from 'react';
import {View} from 'react-native';
import {Avatar} from '../../components/Avatar';
import {Icon} from '../../components/Icon';
import {type Member} from '../../entities/group';

interface Props {
    member: Member;
    hasCooked: boolean;
}

export const MEMBER_AVATAR_SIZE = 40;

/** Muted until the member has cooked this week, and ticked from then on. */
export function MemberAvatar({member, hasCooked}: Props): ReactElement {
    const styles = useStyles();
    return (
        <View>
            <Avatar person={member} size={MEMBER_AVATAR_SIZE} isMuted={!hasCooked} />
            {hasCooked && (
                <View style={styles.badge}>
                    <Icon name="check" size={9} color="surface" />
                </View>
            )}
        </View>
    );
}

const useStyles = makeStyles(({colors}) => ({
    badge: {
        position: 'absolute',
        right: -4,
        bottom: -4,
        alignItems: 'center',
        justifyContent: 'center',
        width: 20,
        height: 20,
        borderRadius: 10,
        borderWidth: 2,
        borderColor: colors.surface,
        backgroundColor: colors.success,
    },
}));
