import {type ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {type DurationInput, timerDurationSchema} from '../../entities/timerInput';
import {Chip} from '../Chip';
import {ChipGroup} from '../ChipGroup';
import {TextField} from '../TextField';

interface Props {
    value: DurationInput;
    onChange: (value: DurationInput) => void;
}

const PRESET_MINUTES = [1, 3, 5, 10, 15];

const FIELDS: {name: keyof DurationInput; label: string}[] = [
    {name: 'hours', label: 'Hours'},
    {name: 'minutes', label: 'Minutes'},
    {name: 'seconds', label: 'Seconds'},
];

/** The width that the longest label needs at the default text size. */
const MIN_FIELD_WIDTH = 72;

export function DurationFields({value, onChange}: Props): ReactElement {
    const {fontScale} = useWindowDimensions();
    const durationSeconds = timerDurationSchema.safeParse(value).data;
    return (
        <>
            <ChipGroup>
                {PRESET_MINUTES.map(minutes => (
                    <Chip
                        key={minutes}
                        isSelected={durationSeconds === minutes * 60}
                        onPress={() => onChange({hours: '', minutes: String(minutes), seconds: ''})}>
                        {`${minutes} min`}
                    </Chip>
                ))}
            </ChipGroup>
            <View style={styles.fields}>
                {FIELDS.map(({name, label}) => (
                    <View key={name} style={[styles.field, {minWidth: MIN_FIELD_WIDTH * fontScale}]}>
                        <TextField
                            label={label}
                            value={value[name]}
                            onChangeText={text => onChange({...value, [name]: text})}
                            placeholder="0"
                            inputMode="decimal"
                            selectTextOnFocus
                        />
                    </View>
                ))}
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    fields: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
    field: {flex: 1},
});
