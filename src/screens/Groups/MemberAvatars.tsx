import {skipToken} from '@reduxjs/toolkit/query/react';
import {makeStyles} from '@rneui/themed';
import {type ReactElement} from 'react';
import {View} from 'react-native';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {type Group, type Member} from '../../entities/group';
import {listFeaturedMemberIds} from '../../entities/groupSummary';
import {getFirstName} from '../../entities/profile';
import {formatCount} from '../../entities/text';
import {useDependencies} from '../../hooks/useDependencies';
import {useLiveQuery} from '../../hooks/useLiveQuery';
import {useProfile} from '../../hooks/useProfile';
import {useAppSelector} from '../../hooks/useStore';
import {getNewestMembers} from '../../store/groups/groupsApi';
import {selectCookedMemberIds, selectMemberIds} from '../../store/groups/groupSelectors';
import {selectHasGroupSummary} from '../../store/groups/groupsSlice';
import {MAX_FIXED_FONT_SCALE} from '../../styles/typography';
import {MEMBER_AVATAR_SIZE, MemberAvatar} from './MemberAvatar';
import {useMembers} from './useMembers';

interface Props {
    group: Group;
}

const COLUMN_COUNT = 6;

/** One row of members, those who have cooked this week first. It opens the whole list. */
export function MemberAvatars({group}: Props): ReactElement {
    const styles = useStyles();
    const {router} = useDependencies();
    const [profile] = useProfile();
    const memberIds = useAppSelector(state => selectMemberIds(state, group.id));
    const cookedIds = useAppSelector(state => selectCookedMemberIds(state, group.id));
    const maxAvatarCount = group.member_count > COLUMN_COUNT ? COLUMN_COUNT - 1 : COLUMN_COUNT;
    const hasSummary = useAppSelector(state => selectHasGroupSummary(state, group.id));
    // An incomplete summary has too few ids to fill the row.
    const needsMemberIds = hasSummary && memberIds.length < Math.min(group.member_count, maxAvatarCount);
    useLiveQuery(getNewestMembers, needsMemberIds ? group.id : skipToken);
    const members = useMembers(group.id, listFeaturedMemberIds(memberIds, cookedIds, profile.id, maxAvatarCount));
    const unlistedCount = group.member_count - members.length;
    const cookedNames = members.filter(({id}) => cookedIds.includes(id)).map(getName);
    const cookedLabel = cookedNames.length > 0 ? `. Cooked this week: ${cookedNames.join(', ')}` : '';

    function getName(member: Member): string {
        return member.id === profile.id ? 'You' : getFirstName(member);
    }

    function renderLabel(text: string): ReactElement {
        return (
            <Text numberOfLines={1} maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE} style={styles.label}>
                {text}
            </Text>
        );
    }

    return (
        <Touchable
            aria-label={formatCount(group.member_count, 'member') + cookedLabel}
            onPress={() => router.push({name: 'Groups/Members', groupId: group.id})}
            style={styles.row}>
            {members.map(member => (
                <View key={member.id} style={styles.column}>
                    <MemberAvatar member={member} hasCooked={cookedIds.includes(member.id)} />
                    {renderLabel(getName(member))}
                </View>
            ))}
            {unlistedCount > 0 && (
                <View style={styles.column}>
                    <View style={styles.overflowBadge}>
                        <Text variant="captionBold" allowFontScaling={false}>
                            +{unlistedCount}
                        </Text>
                    </View>
                    {renderLabel('See all')}
                </View>
            )}
        </Touchable>
    );
}

const useStyles = makeStyles(({colors}) => ({
    row: {flexDirection: 'row', paddingHorizontal: 6, paddingBottom: 12},
    column: {width: `${100 / COLUMN_COUNT}%`, alignItems: 'center', gap: 4},
    label: {maxWidth: '100%', fontSize: 12, lineHeight: 16},
    overflowBadge: {
        alignItems: 'center',
        justifyContent: 'center',
        width: MEMBER_AVATAR_SIZE,
        height: MEMBER_AVATAR_SIZE,
        borderRadius: MEMBER_AVATAR_SIZE / 2,
        backgroundColor: colors.border,
    },
}));
