import {type ReportKind} from '../../entities/report';

interface ReportText {
    title: string;
    question: string;
    explanation: string;
    reasons: string[];
    /** The message of the dialog that follows. Null when the screen underneath thanks the user itself. */
    acknowledgement: string | null;
}

const COMMON_REASONS = ['Spam or an ad', 'Harassment or hate', 'Sexual or violent content'];

function buildContentText(noun: string): ReportText {
    return {
        title: `Report ${noun}`,
        question: "What's wrong with it?",
        explanation: `The ${noun} disappears for you at once. We won't tell its author who reported it.`,
        reasons: [...COMMON_REASONS, 'Unsafe advice'],
        acknowledgement: `You won't see this ${noun} again, and our team will take a look.`,
    };
}

export function getReportText(kind: ReportKind, authorName: string): ReportText {
    switch (kind) {
        case 'submission': {
            const text = buildContentText('post');
            return {...text, reasons: [...text.reasons, "Someone else's photo"], acknowledgement: null};
        }
        case 'comment':
        case 'note':
            return buildContentText(kind);
        case 'user':
            return {
                title: 'Report person',
                question: "What's wrong?",
                explanation: `This also blocks ${authorName}, so they disappear for you at once. We won't tell them.`,
                reasons: [...COMMON_REASONS, 'Offensive name or picture', 'Pretending to be someone else'],
                acknowledgement: 'Our team will take a look.',
            };
    }
}
