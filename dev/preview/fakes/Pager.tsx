import {type PointerEvent, type ReactElement, useRef, useState} from 'react';
import {type PagerProps} from '../../../src/platform/pager';

const DRAG_START_DISTANCE = 10;
const PAGE_CHANGE_DISTANCE = 60;

/** Swiped with a finger or dragged with the mouse. */
export function Pager({pageIndex, onPageChange, children}: PagerProps): ReactElement {
    const startXRef = useRef<number | null>(null);
    const [dragOffset, setDragOffset] = useState(0);

    function startDrag(event: PointerEvent): void {
        startXRef.current = event.clientX;
    }

    function updateDrag(event: PointerEvent): void {
        if (startXRef.current === null || event.buttons === 0) {
            return;
        }
        const offset = event.clientX - startXRef.current;
        if (Math.abs(offset) > DRAG_START_DISTANCE) {
            // The capture also keeps the release from pressing a button on the page.
            event.currentTarget.setPointerCapture(event.pointerId);
            setDragOffset(offset);
        }
    }

    function resetDrag(): void {
        startXRef.current = null;
        setDragOffset(0);
    }

    function finishDrag(): void {
        const targetIndex = pageIndex - Math.sign(dragOffset);
        if (Math.abs(dragOffset) > PAGE_CHANGE_DISTANCE && children[targetIndex] !== undefined) {
            onPageChange(targetIndex);
        }
        resetDrag();
    }

    const trackStyle = {
        transform: `translateX(calc(${-100 * pageIndex}% + ${dragOffset}px))`,
        transition: dragOffset === 0 ? 'transform 250ms ease-out' : 'none',
    };

    return (
        <div
            className="pager"
            onDragStart={event => event.preventDefault()}
            onPointerDown={startDrag}
            onPointerMove={updateDrag}
            onPointerUp={finishDrag}
            onPointerCancel={resetDrag}>
            <div className="pager-track" style={trackStyle}>
                {children.map((page, index) => (
                    <div
                        key={page.key}
                        inert={index !== pageIndex}
                        aria-hidden={index !== pageIndex}
                        className="pager-page">
                        {page}
                    </div>
                ))}
            </div>
        </div>
    );
}
