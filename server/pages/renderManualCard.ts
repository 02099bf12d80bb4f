import {
  computeLiftKg,
  getGizmoPageId,
  PRINCIPLE_IDS,
  TOOL_IDS,
  type ManualPage,
  type PrincipleId,
  type ToolsetId,
} from '@/domain/manual';
import type { PartCategory, PartDef } from '@/domain/partDef';

import { createMarkup, type Markup } from '../markup';
import { MANUAL_TEXTS, type Language } from '../locales/languages';
import { getExperimentPictureId, renderImage, renderPagePicture } from './pictures';

function renderNote(label: string, text: string): Markup {
  return createMarkup`<p class="note"><strong>${label}</strong> ${text}</p>`;
}

function renderMass(label: string, massKg: number, language: Language): Markup {
  const format = { style: 'unit', unit: 'kilogram', maximumFractionDigits: 1 } as const;
  return createMarkup`<li>${label} <strong>${massKg.toLocaleString(language, format)}</strong></li>`;
}

function renderPart(part: PartDef, language: Language): Markup {
  const { parts, labels, gizmos } = MANUAL_TEXTS[language];
  const text = parts[part.id];
  if (!text) {
    throw new Error(`manual "${language}" has no text for part "${part.id}"`);
  }
  return createMarkup`<h3>${text.name}</h3>
    <p>${text.description}</p>
    <ul class="facts">
      ${renderMass(labels.weight, part.mass, language)}
      ${part.thrust > 0 ? renderMass(labels.lift, computeLiftKg(part), language) : ''}
      <li><a href="#${getGizmoPageId(part.category)}">${gizmos[part.category].title}</a></li>
    </ul>
    ${renderNote(labels.tip, text.tip)}`;
}

function renderGizmo(category: PartCategory, language: Language): Markup {
  const { gizmos, labels } = MANUAL_TEXTS[language];
  const { title, explanation, inRobot, experiment } = gizmos[category];
  return createMarkup`<h3>${title}</h3>
    <p>${explanation}</p>
    ${renderNote(labels.inRobot, inRobot)}
    <section class="experiment">
      <h4><small>${labels.experiment}</small> ${experiment.title}</h4>
      ${renderImage(getExperimentPictureId(category))}
      ${renderNote(labels.materials, experiment.materials)}
      <ol>
        ${experiment.steps.map((step) => createMarkup`<li>${step}</li>`)}
      </ol>
      ${renderNote(labels.result, experiment.result)}
      ${renderNote(labels.safety, experiment.safety)}
    </section>`;
}

function renderToolset(toolsetId: ToolsetId, language: Language): Markup {
  const { toolsets, tools } = MANUAL_TEXTS[language];
  const rows = TOOL_IDS[toolsetId].map(
    (toolId) =>
      createMarkup`<dt>${tools[toolId].name}</dt>
        <dd>${tools[toolId].description}</dd>`,
  );
  return createMarkup`<h3>${toolsets[toolsetId].title}</h3>
    <p>${toolsets[toolsetId].introduction}</p>
    <dl>${rows}</dl>`;
}

function renderPrinciple(principleId: PrincipleId, language: Language): Markup {
  const { ethics, labels } = MANUAL_TEXTS[language];
  const { title, rule, explanation, question } = ethics[principleId];
  return createMarkup`<h3>
      <span class="number">${PRINCIPLE_IDS.indexOf(principleId) + 1}</span> ${title}
    </h3>
    <p><strong>${rule}</strong></p>
    <p>${explanation}</p>
    ${renderNote(labels.question, question)}`;
}

function renderText(page: ManualPage, language: Language): Markup {
  switch (page.type) {
    case 'part':
      return renderPart(page.part, language);
    case 'gizmo':
      return renderGizmo(page.category, language);
    case 'toolset':
      return renderToolset(page.toolsetId, language);
    case 'principle':
      return renderPrinciple(page.principleId, language);
  }
}

/** Each page of the app's manual is one card of the web copy. */
export function renderManualCard(page: ManualPage, language: Language): Markup {
  return createMarkup`<article class="card ${page.type === 'part' ? '' : 'wide'}" id="${page.id}">
    ${renderPagePicture(page)}
    <div class="text">${renderText(page, language)}</div>
  </article>`;
}
