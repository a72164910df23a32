import {type ReactElement} from 'react';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {ScrollScreen} from '../../components/ScrollScreen';
import {type Cook} from '../../entities/cook';
import {useCloseScreen} from '../../hooks/useCloseScreen';
import {useDependencies} from '../../hooks/useDependencies';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {useTopBar} from '../../hooks/useTopBar';
import {type CookEnding, selectActiveCook} from '../../store/cooks/cooksSlice';
import {resumeCook} from '../../store/cooks/cookThunks';

interface Props {
    /** Undefined when the cook is no longer on the phone. */
    cook: Cook | undefined;
    ending: CookEnding;
}

const ENDING_TEXTS: Record<CookEnding, {title: string; message: string}> = {
    finished_remotely: {
        title: 'Finished on your other phone',
        message: "It's in your cooking history, with anything you saved there.",
    },
    restarted_remotely: {
        title: 'Started over on your other phone',
        message: 'You can carry on with the new cook here too.',
    },
    stopped_remotely: {title: 'Stopped on your other phone', message: 'Resume to pick up where you left off.'},
    ended: {title: 'This cook has ended', message: 'Open the recipe to cook it again.'},
};

/** Replaces the steps of a cook that cannot go on, and says why. */
export function EndedCook({cook, ending}: Props): ReactElement {
    const dispatch = useAppDispatch();
    const {router} = useDependencies();
    const closeScreen = useCloseScreen();
    const activeCook = useAppSelector(state => cook && selectActiveCook(state, cook.challenge_id));
    useTopBar({title: ''});

    return (
        <ScrollScreen>
            <EmptyState icon="utensils" {...ENDING_TEXTS[ending]}>
                {activeCook && (
                    <Button
                        label="Open the new cook"
                        onPress={() => router.resetStack({name: 'CookMode/Steps', cookId: activeCook.id})}
                    />
                )}
                {cook && ending === 'stopped_remotely' && (
                    <Button label="Resume" onPress={() => dispatch(resumeCook(cook.id))} />
                )}
                <Button label="Go back" variant="secondary" onPress={closeScreen} />
            </EmptyState>
        </ScrollScreen>
    );
}
